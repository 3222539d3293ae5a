export { TopUp as default } from "@/components/desk/top-up";
