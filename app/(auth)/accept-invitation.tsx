export { AcceptInvitationScreen as default } from "@/components/auth/AcceptInvitationScreen";
