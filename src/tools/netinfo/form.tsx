import type { ReactElement } from 'react';
import { findGateway, findLanLink } from '../../net/links';
import type { FormProps } from '../../runs/tool-ui';
import { Text } from '../../ui/text';

/** There are no fields. The details show without a run, so this says what Run adds. */
export function NetinfoForm({ services }: FormProps): ReactElement {
  const hasGateway = findGateway(findLanLink(services.network)) !== null;
  return (
    <Text variant="caption" color="muted">
      {`These details are live. Run saves them to History${hasGateway ? ' and pings the gateway once' : ''}.`}
    </Text>
  );
}
