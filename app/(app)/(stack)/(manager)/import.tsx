export { ImportScreen as default } from "@/components/imports/ImportScreen";
