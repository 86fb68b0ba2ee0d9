export { ChangePasswordScreen as default } from "@/components/auth/ChangePasswordScreen";
