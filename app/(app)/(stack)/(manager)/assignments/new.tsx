export { AssignmentFormScreen as default } from "@/components/assignments/form/AssignmentFormScreen";
