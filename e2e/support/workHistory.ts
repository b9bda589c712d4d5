import {createCatalog, publishTemplate} from '../../dev/seed/projects';
import {createRecord, reviewRecord, toChoices} from '../../dev/seed/records';
import type {Team} from '../../dev/seed/team';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const WEEK_COUNT = 14;

export const ACTIVITIES = [
  'Surface patching',
  'Crack sealing',
  'Ditch cleaning',
  'Clearing of vegetation in the right of way, on both sides of the road and in the median',
  'Culvert cleaning',
  'Line painting',
  'Sign replacement',
  'Guardrail repair',
  'Rockfall removal',
  'Fence repair',
];

/**
 * Files one record in each of the last 14 weeks, so that the charts overflow. The record of n weeks
 * ago has the number n + 1, a length of 100 × (n + 1) m and the activity n modulo 10. Those with an
 * odd number are approved today.
 */
export async function createWorkHistory({admin, agent, supervisor, project}: Team): Promise<void> {
  const labelsByCode = Object.fromEntries(ACTIVITIES.map((label, index) => [`A${index}`, label]));
  const catalogId = await createCatalog(admin, project.id, 'Activities', labelsByCode);
  const template = await publishTemplate(admin, project.id, {
    name: 'Routine maintenance',
    fields: [
      {key: 'activity', label: 'Activity', type: 'list', catalogId},
      {key: 'length', label: 'Length', type: 'number', unit: 'm'},
    ],
  });
  for (let ageWeeks = 0; ageWeeks < WEEK_COUNT; ageWeeks++) {
    const record = await createRecord(agent, template, {
      createdAt: new Date(Date.now() - ageWeeks * WEEK_MS).toISOString(),
      values: {
        activity: toChoices(`A${ageWeeks % ACTIVITIES.length}`),
        length: {number: 100 * (ageWeeks + 1)},
      },
    });
    if (ageWeeks % 2 === 0) {
      await reviewRecord(supervisor, record, 'approve');
    }
  }
}
