export { Transactions as default } from "@/components/transactions/transactions";
