export { Reconciliation as default } from "@/components/reconciliation/reconciliation";
