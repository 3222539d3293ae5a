export { AdminTabs as default } from "@/components/organise/admin-tabs";
