export { StallDetail as default } from "@/components/stalls/stall-detail";
