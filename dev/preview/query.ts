import * as v from 'valibot';

import { ROUTES, STORE_SCRIPTS } from '../phone';

const QuerySchema = v.partial(
  v.object({
    audio: v.picklist(['browser', 'simulated']),
    route: v.picklist(ROUTES),
    latency: v.pipe(v.string(), v.decimal(), v.transform(Number)),
    mic: v.literal('denied'),
    store: v.picklist(STORE_SCRIPTS),
    log: v.picklist(['two-days', 'week', 'decade']),
    unlocked: v.picklist(['0', '1']),
    text: v.picklist(['100', '150', '200']),
    panel: v.picklist(['0', '1']),
  }),
);

/** Takes the preview's options out of the address, so that the app's links never see them. */
export function takeQuery() {
  const url = new URL(location.href);
  const { success, output, issues } = v.safeParse(
    QuerySchema,
    Object.fromEntries(url.searchParams),
  );
  if (!success) throw new Error(`The address has a bad option.\n${v.summarize(issues)}`);
  Object.keys(QuerySchema.entries).forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, '', url);

  // A reload keeps the options that describe the phone, and seeds nothing again.
  const { log, unlocked, ...given } = output;
  const lasting: typeof given = JSON.parse(sessionStorage.getItem('options') ?? '{}');
  const [arrival] = performance.getEntriesByType('navigation');
  const options = arrival?.toJSON().type === 'reload' ? lasting : given;
  sessionStorage.setItem('options', JSON.stringify(options));
  return { ...options, log, unlocked };
}
