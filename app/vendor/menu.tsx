export { MenuEditor as default } from "@/components/menu/menu-editor";
