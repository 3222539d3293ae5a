export { CloseEvent as default } from "@/components/close-event/close-event";
