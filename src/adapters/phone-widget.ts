import * as v from 'valibot';
import type { RawPhoneServicesModule } from '../../modules/phone-services/src/raw-module';
import type { Widget } from '../ports/widget';

/** Parsing drops every other key, so that nothing else can reach the shared store. */
const snapshotSchema = v.object({
  localIp: v.nullable(v.string()),
  gateway: v.nullable(v.string()),
  latency: v.nullable(v.object({ rttMs: v.number(), measuredAt: v.number() })),
});

const storedSnapshotSchema = v.pipe(v.string(), v.parseJson(), snapshotSchema);

export function createPhoneWidget(services: RawPhoneServicesModule): Widget {
  return {
    readSnapshot: async () => {
      const parsed = v.safeParse(storedSnapshotSchema, await services.readWidgetSnapshot());
      return parsed.success ? parsed.output : null;
    },
    writeSnapshot: (snapshot) =>
      services.writeWidgetSnapshot(snapshot && JSON.stringify(v.parse(snapshotSchema, snapshot))),
  };
}
