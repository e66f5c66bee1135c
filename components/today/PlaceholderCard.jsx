import GradientSurface from '@/components/ui/GradientSurface';

/** Holds the main card's space while its entries load. */
export default function PlaceholderCard() {
	return <GradientSurface accessible role="img" aria-label="Loading" className="h-[220px]" />;
}
