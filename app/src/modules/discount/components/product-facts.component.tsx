import { Badge } from '../../../shared/components/badge.component';
import { IconLine } from '../../../shared/components/icon-line.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import type { Facts } from '../hooks/product-facts.hook';
import { hasAgeLimit } from '../utils/wizard.util';

/** The inside of a product's card: what it covers, for whom, and at what price. */
export function ProductFacts({ product, label, lines }: Facts) {
  const { t, name, section } = useWording();
  const errorText = useErrorText();
  const { conditions, childYen } = product;
  const reach =
    conditions.partnerLines.length > 0 ? 'unlimited' : 'operatorOnly';
  const ages = {
    minAge: conditions.minAge ?? undefined,
    maxAge: conditions.maxAge ?? undefined,
  };
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text bold>{name(product)}</Text>
        <Text size="label" ink="muted">
          {product.section
            ? t('discount.bundle', {
                section: section(
                  product.section.origin,
                  product.section.dest,
                  true,
                ),
              })
            : t(`discount.${reach}`, {
                areas: conditions.areas
                  .map(id => label('area', id))
                  .join(t('common.nameSeparator')),
              })}
        </Text>
      </Column>
      <Row wrap gap="xs">
        <Badge tone="accent" label={label('days', product.validDays)} />
        <Badge
          icon={conditions.express ? 'flash' : undefined}
          label={label('express', conditions.express)}
        />
      </Row>
      {lines.map(({ icon, text }) => (
        <IconLine key={text} icon={icon} text={text} />
      ))}
      {hasAgeLimit(product) && (
        <Text size="label" ink="warning">
          {errorText({ code: 'notEligible', details: ages })}
        </Text>
      )}
      <Row wrap>
        <Text size="heading">{formatYen(product.priceYen)}</Text>
        {childYen !== null && (
          <Text size="label" ink="muted">
            {t('discount.childPrice', { price: formatYen(childYen) })}
          </Text>
        )}
      </Row>
    </Column>
  );
}
