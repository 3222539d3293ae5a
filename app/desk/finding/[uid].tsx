export { FindingDetail as default } from "@/components/reconciliation/finding-detail";
