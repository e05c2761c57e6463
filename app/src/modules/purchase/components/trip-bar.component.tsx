import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import {
  StepBar,
  type StepBarProps,
} from '../../payment/components/step-bar.component';
import type { TripChoice } from '../utils/trip-choice.util';
import { priceNote } from '../utils/trip-wording.util';

type Props = StepBarProps & { choice?: TripChoice };

/** The bar under a trip. Its words come with its price, so they change together. */
export function TripBar({ choice, label, note, ...bar }: Props) {
  const wording = useWording();
  const { t } = wording;
  const trip = choice?.chosen.selections[0]?.forTrip;
  if (!choice || !trip) {
    return <StepBar label={label} note={note} {...bar} />;
  }
  const { chosen, covered, savingYen } = choice;
  const saving = t('purchase.option.cheaper', { saving: formatYen(savingYen) });
  const remarks = [
    ...(covered ? [t('purchase.held.short')] : []),
    ...(savingYen > 0 ? [saving] : []),
  ];
  return (
    <StepBar
      priceYen={chosen.totalYen}
      note={[priceNote(wording, trip), ...remarks].join('\n')}
      label={covered ? t('purchase.held.buyAnyway') : label}
      {...bar}
    />
  );
}
