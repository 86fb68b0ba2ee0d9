export { RunListsScreen as default } from "@/components/runLists/RunListsScreen";
