export { JurisdictionRuleScreen as default } from "@/components/company/JurisdictionRuleScreen";
