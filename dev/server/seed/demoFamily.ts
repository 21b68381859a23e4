import type { EndpointInput } from '@kaurimi/core/api/endpoint';
import { familyEndpoints } from '@kaurimi/core/api/family';
import { memberEndpoints } from '@kaurimi/core/api/members';
import { addMonths } from '@kaurimi/core/rules/calendar';

import type { CallEndpoint, SeedApi } from './seedApi';

export const DEMO_PIN = '1234';
export const DEMO_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export interface DemoChild {
  id: string;
  call: CallEndpoint;
}

type FamilyFields = Pick<
  EndpointInput<typeof familyEndpoints.create>['body'],
  'name' | 'parentName' | 'currencyCode'
>;

export async function createDemoFamily(api: SeedApi, fields: FamilyFields) {
  const callAsParent = await api.signIn(`${fields.parentName.toLowerCase()}@example.com`);
  const body = { ...fields, coinRate: 10, language: 'en', timeZone: DEMO_TIME_ZONE, pin: DEMO_PIN } as const;
  const family = await callAsParent(familyEndpoints.create, { body });

  async function addChild(name: string, ageInMonths: number): Promise<DemoChild> {
    const birthday = addMonths(family.createdAt.slice(0, 10), -ageInMonths);
    const { id, inviteCode } = await callAsParent(memberEndpoints.create, {
      body: { name, role: 'child', birthday },
    });
    return { id, call: await api.joinFamily(inviteCode) };
  }

  return { family, callAsParent, addChild };
}
