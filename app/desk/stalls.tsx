export { Stalls as default } from "@/components/stalls/stalls";
