import { Notice } from "@/components/ui/Notice";
import { DISCLAIMER_TEXT } from "@/features/health/disclaimer";

export function MedicalDisclaimer() {
  return <Notice message={DISCLAIMER_TEXT} />;
}
