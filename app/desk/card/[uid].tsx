export { CardDetail as default } from "@/components/cards/card-detail";
