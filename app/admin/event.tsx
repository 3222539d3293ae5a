export { EventMenu as default } from "@/components/organise/event-menu";
