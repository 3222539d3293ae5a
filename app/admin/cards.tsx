export { CardList as default } from "@/components/cards/card-list";
