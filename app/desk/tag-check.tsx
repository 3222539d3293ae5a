export { TagCheckScreen as default } from "@/components/tag-check/tag-check";
