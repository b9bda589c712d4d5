import {randomUUID} from 'node:crypto';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {DeliverableFormat, PdfLayout, QueryFilters} from '../src/types/api';
import {rootDirectory} from './backend/settings';
import {startTemporaryBackend} from './backend/startBackend';
import {createOperationParams, getData} from './seed/account';
import {downloadFile, generateDeliverable} from './seed/deliverables';
import {type Contract, seedContract} from './seed/seedContract';
import {createTestLogins} from './seed/testLogins';

const outputDirectory = path.join(rootDirectory, 'artifacts', 'samples');
const formats: DeliverableFormat[] = ['pdf', 'xlsx', 'kml'];
const layouts: PdfLayout[] = ['table', 'card', 'photoSheet'];

async function writeSample(
  {supervisor, project}: Contract,
  name: string,
  format: DeliverableFormat,
  queryFilters: QueryFilters = {},
): Promise<void> {
  const job = await generateDeliverable(supervisor, {
    id: randomUUID(),
    projectId: project.id,
    format,
    queryFilters,
  });
  for (const [index, file] of job.files.entries()) {
    const volume = job.files.length > 1 ? `-${index + 1}` : '';
    const filePath = path.join(outputDirectory, `${name}${volume}.${format}`);
    await writeFile(filePath, await downloadFile(supervisor, file.key));
    console.log(path.relative(rootDirectory, filePath));
  }
}

/** Prints the same approved potholes in every layout, so that the layouts can be compared. */
async function writeLayoutSamples(contract: Contract): Promise<void> {
  const {id, projectId, name, photosPerPage} = contract.templates.pothole.template;
  for (const pdfLayout of layouts) {
    await getData(
      contract.admin.api.PUT('/templates/{id}', {
        params: createOperationParams(id),
        body: {projectId, name, pdfLayout, photosPerPage, archived: false},
      }),
    );
    await writeSample(contract, `layout-${pdfLayout}`, 'pdf', {
      templateIds: [id],
      statuses: ['approved'],
    });
  }
}

async function writeSpanishSample(contract: Contract): Promise<void> {
  const {projects} = await getData(contract.admin.api.GET('/projects'));
  for (const {project} of projects) {
    await getData(
      contract.admin.api.PUT('/projects/{id}/report-settings', {
        params: createOperationParams(project.id),
        body: {...project.reportSettings, language: 'es', paperSize: 'a4'},
      }),
    );
  }
  await writeSample(contract, 'contract-es-a4', 'pdf');
}

async function writeSamples(): Promise<void> {
  await rm(outputDirectory, {recursive: true, force: true});
  await mkdir(outputDirectory, {recursive: true});
  const backend = await startTemporaryBackend();
  try {
    const contract = await seedContract(backend, createTestLogins());
    for (const format of formats) {
      await writeSample(contract, 'contract', format);
    }
    await writeLayoutSamples(contract);
    await writeSpanishSample(contract);
  } finally {
    await backend.stop();
  }
}

writeSamples().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
