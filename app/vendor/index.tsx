export { Till as default } from "@/components/till/till";
