import { DateField } from '../../../../shared/components/date-field/date-field.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { useErrorText } from '../../../../shared/hooks/error-text.hook';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { formatKm } from '../../../../shared/utils/format.util';
import { StepBar } from '../../../payment/components/step-bar.component';
import { RouteChoices } from '../../components/route-choices.component';
import { SectionEnds } from '../../components/section-ends.component';
import { SectionRefusal } from '../../components/section-refusal.component';
import { priceNote } from '../../utils/trip-wording.util';
import { useSectionViewModel } from './section.view-model';

export default function SectionScreen() {
  const wording = useWording();
  const { t, list, via } = wording;
  const errorText = useErrorText();
  const {
    railway,
    forPass,
    changesPass,
    unrepeated,
    ends,
    date,
    routes,
    choices,
    next,
  } = useSectionViewModel();
  const { chosen } = routes;

  function note() {
    if (chosen) {
      return list([
        via(chosen.via),
        forPass ? formatKm(chosen.operatingKm) : priceNote(wording, choices),
      ]);
    }
    if (!ends.origin || !ends.dest) {
      return t('purchase.section.needsStations');
    }
    const found = routes.query.data;
    return (
      found &&
      t(`purchase.section.${found.refusal ? 'needsChange' : 'needsRoute'}`)
    );
  }

  if (!railway.data) {
    return (
      <Screen>
        <Loaded query={railway}>{() => null}</Loaded>
      </Screen>
    );
  }

  const footer = <StepBar note={note()} {...next} />;
  return (
    <Screen footer={footer}>
      {unrepeated && (
        <Notice
          tone="warning"
          title={t('purchase.again.refused')}
          text={errorText(unrepeated)}
        />
      )}
      {changesPass && (
        <Notice icon="swap-horizontal" text={t('pass.change.chooseSection')} />
      )}
      <Column>
        <SectionEnds {...ends} />
        {date && (
          <DateField
            label={t(forPass ? 'purchase.date.start' : 'purchase.date.travel')}
            {...date}
          />
        )}
      </Column>
      {ends.origin && ends.dest ? (
        <Loaded query={routes.query}>
          {({ refusal, routes: found }) =>
            refusal ? (
              <SectionRefusal refusal={refusal} onPick={ends.onPick} />
            ) : (
              <RouteChoices
                routes={found}
                chosen={chosen}
                passLimitsKm={routes.passLimitsKm}
                sellsExpress={routes.sellsExpress}
                onChoose={routes.choose}
              />
            )
          }
        </Loaded>
      ) : (
        <EmptyState
          icon="train-outline"
          title={t(
            forPass ? 'purchase.section.startPass' : 'purchase.section.start',
          )}
          text={t(
            forPass
              ? 'purchase.section.startPassHint'
              : 'purchase.section.startHint',
          )}
        />
      )}
    </Screen>
  );
}
