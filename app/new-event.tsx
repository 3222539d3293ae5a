export { NewEvent as default } from "@/components/events/new-event";
