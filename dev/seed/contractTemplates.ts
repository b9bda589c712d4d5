import type {PublishResult} from '../../src/types/api';
import type {Account} from './account';
import {createCatalog, publishTemplate} from './projects';

export interface ContractTemplates {
  pothole: PublishResult;
  inspection: PublishResult;
  drainage: PublishResult;
}

/** Publishes three templates that cover every field type, a condition, a formula and each layout. */
export async function publishContractTemplates(
  admin: Account,
  projectId: string,
): Promise<ContractTemplates> {
  const severity = await createCatalog(admin, projectId, 'Severity', {
    L: 'Low',
    M: 'Medium',
    H: 'High',
  });
  const lane = await createCatalog(admin, projectId, 'Lane', {
    L: 'Left',
    R: 'Right',
    S: 'Shoulder',
  });
  const distress = await createCatalog(admin, projectId, 'Pavement distress', {
    D01: 'Alligator cracking',
    D02: 'Longitudinal cracking',
    D03: 'Transverse cracking',
    D04: 'Block cracking',
    D05: 'Rutting',
    D06: 'Raveling',
    D07: 'Bleeding',
    D08: 'Edge break',
  });
  const structure = await createCatalog(admin, projectId, 'Drainage structure', {
    INL: 'Inlet',
    CUL: 'Culvert',
    DIT: 'Ditch',
  });
  const drainageWork = await createCatalog(admin, projectId, 'Drainage work', {
    W1: 'Silt removal',
    W2: 'Vegetation clearing',
    W3: 'Debris removal',
    W4: 'Concrete repair',
    W5: 'Grate replacement',
  });

  const pothole = await publishTemplate(admin, projectId, {
    name: 'Pothole repair',
    pdfLayout: 'photoSheet',
    photosPerPage: 6,
    fields: [
      {key: 'severity', label: 'Severity', type: 'list', catalogId: severity, required: true},
      {
        key: 'hazard',
        label: 'Hazard to traffic',
        type: 'text',
        condition: {fieldKey: 'severity', operator: 'is', code: 'H'},
      },
      {key: 'lane', label: 'Lane', type: 'list', catalogId: lane},
      {key: 'location', label: 'Location', type: 'coordinates', required: true},
      {key: 'length', label: 'Length', type: 'number', unit: 'm', min: 0, max: 50},
      {key: 'width', label: 'Width', type: 'number', unit: 'm', min: 0, max: 12},
      {key: 'depth', label: 'Depth', type: 'number', unit: 'cm', min: 0, max: 60},
      {
        key: 'volume',
        label: 'Volume',
        type: 'number',
        unit: 'm³',
        formula: {
          operator: 'product',
          fieldKeys: ['length', 'width', 'depth'],
          constant: 0.01,
          decimals: 3,
        },
      },
      {key: 'before', label: 'Before', type: 'photo', required: true, min: 1, max: 4},
      {key: 'during', label: 'During', type: 'photo', max: 4},
      {key: 'after', label: 'After', type: 'photo', max: 4},
    ],
  });

  const inspection = await publishTemplate(admin, projectId, {
    name: 'Pavement inspection',
    pdfLayout: 'card',
    photosPerPage: 4,
    fields: [
      {key: 'distress', label: 'Distress', type: 'list', catalogId: distress, required: true},
      {key: 'extent', label: 'Severity', type: 'list', catalogId: severity, required: true},
      {key: 'location', label: 'Location', type: 'coordinates'},
      {key: 'area', label: 'Affected area', type: 'number', unit: 'm²', min: 0},
      {key: 'remarks', label: 'Remarks', type: 'text'},
      {key: 'photos', label: 'Photos', type: 'photo', required: true, min: 1},
    ],
  });

  const drainage = await publishTemplate(admin, projectId, {
    name: 'Drainage cleaning',
    pdfLayout: 'table',
    photosPerPage: 2,
    fields: [
      {key: 'structure', label: 'Structure', type: 'list', catalogId: structure, required: true},
      {key: 'work', label: 'Work done', type: 'multiList', catalogId: drainageWork},
      {key: 'workDate', label: 'Date of work', type: 'date', required: true},
      {key: 'startTime', label: 'Start time', type: 'time'},
      {key: 'location', label: 'Location', type: 'coordinates'},
      {key: 'cleanedLength', label: 'Length cleaned', type: 'number', unit: 'm', min: 0},
      {key: 'photos', label: 'Photos', type: 'photo', required: true, min: 1},
      {key: 'foreman', label: 'Foreman', type: 'signature'},
    ],
  });

  return {pothole, inspection, drainage};
}
