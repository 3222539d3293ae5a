export { PushedTransactions as default } from "@/components/transactions/transactions";
