export { CompanySettingsScreen as default } from "@/components/company/CompanySettingsScreen";
