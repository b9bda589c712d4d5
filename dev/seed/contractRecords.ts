import type {FieldValues, RecordStatus, ServerRecord} from '../../src/types/api';
import type {Account} from './account';
import type {ContractTemplates} from './contractTemplates';
import {generatePhoto, generateSignature} from './photos';
import {createRandom, type Random} from './random';
import {createRecord, type PhotoDefinition, reviewRecord, toChoices} from './records';
import {getRoadPosition, roadKmEnd, roadKmStart} from './road';

const recordCount = 60;
const photoVariantCount = 6;
const hourMs = 3_600_000;
const dayMs = 24 * hourMs;

const returnComments = [
  'The photo does not show the whole area. Please take it again from further back.',
  'The measurements do not match the photos. Please measure again.',
];

interface RecordContent {
  values: FieldValues;
  photos: PhotoDefinition[];
}

function pickNumber(random: Random, min: number, max: number, decimals: number): number {
  return Number(random.nextNumber(min, max).toFixed(decimals));
}

async function createPotholeContent(random: Random, variant: number): Promise<RecordContent> {
  const severity = random.pickItem(['L', 'M', 'M', 'H', 'H']);
  const hazard = random.pickItem([
    'Trucks swerve into the opposite lane to avoid it.',
    'On a blind curve; fills with water when it rains.',
  ]);
  return {
    values: {
      severity: toChoices(severity),
      ...(severity === 'H' && {hazard: {text: hazard}}),
      lane: toChoices(random.pickItem(['L', 'R', 'R', 'S'])),
      length: {number: pickNumber(random, 0.6, 3.2, 1)},
      width: {number: pickNumber(random, 0.4, 1.8, 1)},
      depth: {number: pickNumber(random, 4, 14, 0)},
    },
    photos: [
      {fieldKey: 'before', bytes: await generatePhoto('pothole', variant)},
      {fieldKey: 'during', bytes: await generatePhoto('excavation', variant)},
      {fieldKey: 'after', bytes: await generatePhoto('patch', variant)},
    ],
  };
}

async function createInspectionContent(random: Random, variant: number): Promise<RecordContent> {
  const remarks = random.pickItem([
    'Seal before the rainy season.',
    'Spreading since the last inspection. The base course is exposed at the edge.',
    'In the wheel path of the climbing lane.',
  ]);
  return {
    values: {
      distress: toChoices(random.pickItem(['D01', 'D01', 'D02', 'D03', 'D04', 'D08'])),
      extent: toChoices(random.pickItem(['L', 'L', 'M', 'H'])),
      area: {number: pickNumber(random, 4, 90, 1)},
      remarks: {text: remarks},
    },
    photos: [
      {fieldKey: 'photos', bytes: await generatePhoto('crack', variant), caption: 'Wheel path'},
      {fieldKey: 'photos', bytes: await generatePhoto('crack', (variant + 1) % photoVariantCount)},
    ],
  };
}

async function createDrainageContent(
  random: Random,
  variant: number,
  createdAt: string,
): Promise<RecordContent> {
  return {
    values: {
      structure: toChoices(random.pickItem(['INL', 'INL', 'CUL', 'DIT'])),
      work: toChoices('W1', random.pickItem(['W2', 'W3', 'W5'])),
      workDate: {date: createdAt.slice(0, 10)},
      startTime: {time: random.pickItem(['06:30', '07:00', '07:45'])},
      cleanedLength: {number: pickNumber(random, 6, 120, 0)},
    },
    photos: [
      {fieldKey: 'photos', bytes: await generatePhoto('drain', variant)},
      {fieldKey: 'foreman', bytes: await generateSignature(variant)},
    ],
  };
}

/** Older records have been reviewed; the newest are still in progress. */
function getStatus(index: number): RecordStatus {
  const recentStatuses: RecordStatus[] = [
    'submitted',
    'approved',
    'submitted',
    'returned',
    'submitted',
    'draft',
    'submitted',
  ];
  return index < 39 ? 'approved' : recentStatuses[index % recentStatuses.length]!;
}

/** Two records a day, in working hours in Mexico City (14:00 to 23:00 UTC), ending yesterday. */
function getCreatedAt(random: Random, index: number): string {
  const daysAgo = Math.ceil((recordCount - index) / 2);
  const dayStart = (Math.floor(Date.now() / dayMs) - daysAgo) * dayMs;
  const hour = 14 + (index % 2) * 4.5 + random.nextNumber(0, 4);
  return new Date(dayStart + hour * hourMs).toISOString();
}

export async function createContractRecords(
  templates: ContractTemplates,
  agents: Account[],
  supervisor: Account,
): Promise<ServerRecord[]> {
  const random = createRandom(15);
  const potholeKind = {template: templates.pothole, createContent: createPotholeContent};
  const recordKinds = [
    potholeKind,
    {template: templates.inspection, createContent: createInspectionContent},
    potholeKind,
    {template: templates.drainage, createContent: createDrainageContent},
    potholeKind,
  ];

  const records = [];
  for (let index = 0; index < recordCount; index++) {
    const {template, createContent} = recordKinds[index % recordKinds.length]!;
    const status = getStatus(index);
    const createdAt = getCreatedAt(random, index);
    // A third of the records fall in one bad section, which the strip chart then shows.
    const km =
      index % 3 === 0
        ? pickNumber(random, 29, 33, 3)
        : pickNumber(random, roadKmStart, roadKmEnd - 0.1, 3);
    const position = getRoadPosition(km);
    const {values, photos} = await createContent(random, index % photoVariantCount, createdAt);

    const record = await createRecord(random.pickItem(agents), template, {
      status: status === 'draft' ? 'draft' : 'submitted',
      createdAt,
      km,
      values: {
        ...values,
        location: {position: {...position, accuracyMeters: pickNumber(random, 3, 9, 0)}},
      },
      photos: photos.map((photo, photoIndex) => ({
        ...photo,
        ...position,
        takenAt: new Date(Date.parse(createdAt) + photoIndex * 0.3 * hourMs).toISOString(),
      })),
    });

    if (status === 'approved') {
      records.push(await reviewRecord(supervisor, record, 'approve'));
    } else if (status === 'returned') {
      records.push(
        await reviewRecord(supervisor, record, 'return', random.pickItem(returnComments)),
      );
    } else {
      records.push(record);
    }
  }
  return records;
}
