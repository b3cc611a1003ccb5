import { getIpFamily, parseIp } from '../../net/address';
import { BackendError } from '../../net/backend/backend-error';
import { fetchBackendText } from '../../net/backend/client';
import { lookUpHostname } from '../../net/dns/reverse';
import type { IpFamily } from '../../ports/network';
import { hasProbeErrorCode } from '../../ports/probe-error';
import { convertBackendError } from '../../runs/backend-failure';
import type { RunContext } from '../../runs/tool';
import { ECHO_PATH } from '../../wire/echo';
import { classifyNat, classifyVpn } from './classify';
import { FAMILIES, type AbsenceReason, type Observation, type PublicIpEvent } from './result';

/** Also how long a family that is routed but broken keeps the run from finishing. */
const ECHO_TIMEOUT_MS = 5000;

type Context = RunContext<PublicIpEvent>;

async function fetchObservation(family: IpFamily, context: Context): Promise<Observation> {
  const request = { path: ECHO_PATH, family, timeoutMs: ECHO_TIMEOUT_MS };
  const { text, localIp } = await fetchBackendText(context, request);
  const ip = parseIp(text.trim());
  if (!ip.ok) throw new BackendError('invalid-response', 'Echo body is not an IP address');
  return {
    ip: ip.value,
    localIp,
    hostname: null,
    isHostnameChecked: false,
    nat: classifyNat(ip.value, localIp),
    vpn: classifyVpn(localIp, context.network),
  };
}

function getAbsenceReason(error: BackendError): AbsenceReason {
  if (hasProbeErrorCode(error.cause, 'no-route')) return 'no-route';
  return hasProbeErrorCode(error.cause, 'name-not-found') ? 'not-offered' : 'failed';
}

/** Returns the error when the backend could not be asked over `family`. */
async function checkFamily(family: IpFamily, context: Context): Promise<BackendError | null> {
  const { probes, signal, emit } = context;
  try {
    const observation = await fetchObservation(family, context);
    emit({ kind: 'observation', observation });
    if (getIpFamily(observation.ip) !== family) {
      emit({ kind: 'absence', family, reason: 'not-offered' });
    }
    const hostname = await lookUpHostname(probes, observation.ip, { signal });
    emit({
      kind: 'observation',
      observation: { ...observation, hostname, isHostnameChecked: true },
    });
    return null;
  } catch (error) {
    if (!(error instanceof BackendError)) throw error;
    emit({ kind: 'absence', family, reason: getAbsenceReason(error) });
    return error;
  }
}

export async function runPublicIp(_params: null, context: Context): Promise<void> {
  const errors = await Promise.all(FAMILIES.map((family) => checkFamily(family, context)));
  if (errors.includes(null)) return;
  // Any answer, such as a captive portal's, explains more than a family that did not connect.
  const error = errors.find((candidate) => candidate?.kind !== 'unreachable') ?? errors[0];
  throw convertBackendError(error, 'Lookup server');
}
