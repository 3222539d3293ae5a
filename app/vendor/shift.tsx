export { ShiftScreen as default } from "@/components/shifts/shift-screen";
