export { LinkCard as default } from "@/components/desk/link-card";
