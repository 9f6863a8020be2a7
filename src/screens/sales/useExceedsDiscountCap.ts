import { useMember } from '../../context/MemberContext';
import { type DiscountedLine, exceedsDiscountCap } from '../../domain/pricing';

export function useExceedsDiscountCap(lines: DiscountedLine[]): boolean {
  const { discountCapPercent } = useMember().business;
  return discountCapPercent !== null && exceedsDiscountCap(lines, discountCapPercent);
}
