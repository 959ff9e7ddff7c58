import { findMembers } from '../../support/findMembers';
import { memberReport } from '../../support/memberReport';
import { describeMember, describeProfiles } from '../describeMember';
import { count, type OutputOptions, print } from '../output';
import { withServices } from '../services';

/** Beyond this the clue is a common name, and the operator has yet to pick the caller out. */
const SHOWN_IN_FULL = 5;
const RULE = '─'.repeat(80);

export async function member(clue: string, options: OutputOptions): Promise<void> {
  const { profiles, reports } = await withServices(async (services) => {
    const profiles = await findMembers(services.db, clue);
    const shown = profiles.length <= SHOWN_IN_FULL ? profiles : [];
    return {
      profiles,
      reports: await Promise.all(shown.map((one) => memberReport(services, one))),
    };
  });
  const accounts = profiles.map((profile, place) => reports[place] ?? { profile });
  if (profiles.length === 1) {
    return print(options, { ...reports[0], accounts }, () => reports.flatMap(describeMember));
  }
  await print(options, { accounts }, () => [
    `${count(profiles.length)} accounts match.`,
    describeProfiles(profiles),
    ...reports.flatMap((report) => [RULE, ...describeMember(report)]),
    reports.length === 0 && 'To see one in full, give its id, e-mail address or phone number.',
  ]);
}
