export { VendorTabs as default } from "@/components/till/vendor-tabs";
