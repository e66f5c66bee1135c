import PlanChooser from '@/components/pro/PlanChooser';
import PurchaseSuccess from '@/components/pro/PurchaseSuccess';
import { SheetOverlayHost } from '@/components/ui/OverlayHost';
import { useHasPro } from '@/hooks/useProAccess';

export default function PaywallSheet() {
	const hasPro = useHasPro();
	return <SheetOverlayHost>{hasPro ? <PurchaseSuccess /> : <PlanChooser />}</SheetOverlayHost>;
}
