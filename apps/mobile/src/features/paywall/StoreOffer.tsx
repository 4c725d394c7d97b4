import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice, type NoticeProps } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { LoadingView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { messageFor, OFFLINE_MESSAGE } from '../../lib/failure';
import type { Product } from '../../services/billing';
import type { Purchases } from './purchases';

/** The offer is on screen only while access is locked, so each of these explains why it still is. */
const OUTCOMES: Partial<Record<string, NoticeProps>> = {
  delayed: {
    kind: 'warning',
    text: 'Ihre Zahlung wird noch geprüft. Danach öffnet sich Premium von selbst.',
  },
  undelivered: {
    kind: 'warning',
    text: 'Ihr Kauf ist gespeichert. Premium öffnet sich, sobald Sie wieder Internet haben.',
  },
  restored: { kind: 'warning', text: 'Wir haben keinen gültigen Kauf gefunden.' },
};

export function StoreOffer({ purchases }: { purchases: Purchases }): ReactElement {
  const products = useQuery({ queryKey: ['products'], queryFn: purchases.getProducts });
  const [pickedId, setPickedId] = useState<string>();
  const order = useMutation({
    mutationFn: (wish: Product | 'restore'): Promise<string> =>
      wish === 'restore' ? purchases.restore().then(() => 'restored') : purchases.buy(wish.id),
  });
  const picked = products.data?.find(({ id }) => id === pickedId) ?? products.data?.[0];
  const outcome = OUTCOMES[order.data ?? ''];
  const isRestoring = order.isPending && order.variables === 'restore';

  return (
    <>
      {products.isPending && <LoadingView />}
      {products.isError && (
        <Notice
          kind="error"
          text={OFFLINE_MESSAGE}
          action={{ label: 'Noch einmal versuchen', onPress: () => void products.refetch() }}
        />
      )}
      {picked && (
        <Stack role="radiogroup" aria-label="Laufzeit" gap="sm">
          {products.data?.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              isPicked={product === picked}
              onPress={() => setPickedId(product.id)}
            />
          ))}
        </Stack>
      )}
      {order.isError && <Notice kind="error" text={messageFor(order.error)} />}
      {outcome && <Notice {...outcome} />}
      {picked && (
        <Button
          label={`Für ${picked.price} kaufen`}
          busy={order.isPending && !isRestoring}
          inert={order.isPending}
          onPress={() => order.mutate(picked)}
        />
      )}
      <Button
        kind="quiet"
        label="Käufe wiederherstellen"
        busy={isRestoring}
        inert={order.isPending}
        onPress={() => order.mutate('restore')}
      />
    </>
  );
}

function ProductRow({
  product,
  isPicked,
  onPress,
}: {
  product: Product;
  isPicked: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <TouchableCard
      role="radio"
      aria-checked={isPicked}
      tone={isPicked ? 'brand' : undefined}
      onPress={onPress}
    >
      <Row>
        <Icon
          name={isPicked ? 'checkmark-circle' : 'ellipse-outline'}
          ink={isPicked ? 'brand' : 'muted'}
          size={26}
        />
        <Stack grow gap="none">
          <Row wrap spread gap="none">
            <Text variant="strong">{product.title}</Text>
            <Text variant="strong" ink="brand">
              {product.price}
            </Text>
          </Row>
          <Text variant="small" ink="muted">
            {product.description}
          </Text>
        </Stack>
      </Row>
    </TouchableCard>
  );
}
