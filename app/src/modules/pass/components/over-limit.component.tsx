import type { PassKind, Route } from '@railticket/contract';
import { Notice } from '../../../shared/components/notice.component';
import { Group } from '../../../shared/components/screen.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm, formatYen } from '../../../shared/utils/format.util';
import { isOverLimit, type PricedProduct } from '../utils/pass-choice.util';
import { WayOut } from './way-out.component';

interface Props {
  route: Route;
  products: PricedProduct[];
  shorter?: { route: Route; products: PricedProduct[] };
  onChoose: (kind: PassKind) => void;
  onSwitchRoute: (route: Route, kind: PassKind) => void;
  onBuyTickets: () => void;
}

/** Explains the limit, and offers each thing that can be bought in its place. */
export function OverLimit({
  route,
  products,
  shorter,
  onChoose,
  onSwitchRoute,
  onBuyTickets,
}: Props) {
  const { t, via, list } = useWording();
  const km = formatKm(route.operatingKm);
  const offers = products.map(({ offer }) => offer);
  const tooLong = offers.filter(isOverLimit);
  const onSale = products.filter(({ offer }) => !offer.refusal);
  const limit = Math.max(
    ...tooLong.map(({ refusal }) => refusal?.details?.limitKm ?? 0),
  );
  const reason =
    tooLong.length === offers.length ? 'overEveryLimit' : 'overLimit';

  function priceOf(priced: PricedProduct[], kind: PassKind) {
    const term = priced.find(({ offer }) => offer.kind === kind)?.chosenTerm;
    return (
      term &&
      list([
        t('common.months', { count: term.termMonths }),
        formatYen(term.priceYen),
      ])
    );
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t(`pass.${reason}`)}
        text={t(`pass.${reason}Text`, { km, limit })}
      />
      <Group title={t('pass.instead')}>
        {onSale.map(({ offer: { kind } }) => (
          <WayOut
            key={kind}
            icon="id-card-outline"
            title={t(`pass.kinds.${kind}`)}
            lines={[t('pass.sameRoute', { km }), priceOf(products, kind)]}
            onPress={() => onChoose(kind)}
          />
        ))}
        {tooLong.map(
          ({ kind, shorterRoute }) =>
            shorterRoute && (
              <WayOut
                key={kind}
                icon="git-branch-outline"
                title={t(`pass.kinds.${kind}`)}
                lines={[
                  t('pass.shorterRoute', {
                    km: formatKm(shorterRoute.operatingKm),
                  }),
                  via(shorterRoute.via),
                  shorter?.route.id === shorterRoute.id
                    ? priceOf(shorter.products, kind)
                    : undefined,
                ]}
                onPress={() => onSwitchRoute(shorterRoute, kind)}
              />
            ),
        )}
        {onSale.length === 0 && (
          <WayOut
            icon="ticket-outline"
            title={t('pass.buyTickets')}
            lines={[t('home.buyTicketHint')]}
            onPress={onBuyTickets}
          />
        )}
      </Group>
    </>
  );
}
