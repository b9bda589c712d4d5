import type {AxiosRequestConfig} from 'axios';
import type {FilePath, FileStore} from '../platform/services';
import type {AlignmentPreview, PhotoUploadResult, Project} from '../types/api';
import type {Authorizer} from './authorizer';
import {rethrowStorageError, toAppError} from './errors';
import {assertOnline, TRANSFER_TIMEOUT_MS, type Connection, type HttpClient} from './httpClient';
import type {LogoParty} from './onlineApi';

export type ProgressListener = (fraction: number) => void;

export interface AlignmentFile {
  path: FilePath;
  postsCsv?: string;
  routeIndex?: number;
  isReversed?: boolean;
}

export interface PhotoFile {
  recordId: string;
  photoId: string;
  path: FilePath;
}

interface FileDownload {
  key: string;
  path: FilePath;
  rendition?: 'thumbnail';
  onProgress?: ProgressListener;
}

export interface FileApi {
  uploadPhoto(photo: PhotoFile, onProgress: ProgressListener): Promise<PhotoUploadResult>;
  uploadLogo(projectId: string, party: LogoParty, path: FilePath): Promise<Project>;
  previewAlignment(projectId: string, file: AlignmentFile): Promise<AlignmentPreview>;
  saveAlignment(projectId: string, file: AlignmentFile): Promise<Project>;
  downloadFile(download: FileDownload): Promise<void>;
}

interface FileApiOptions {
  connection: Connection;
  authorizer: Authorizer;
  files: FileStore;
  signal: AbortSignal;
}

function getImageMimeType(path: FilePath): string {
  return path.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

export function createFileApi(
  {requestJson}: HttpClient,
  {connection, authorizer, files, signal}: FileApiOptions,
): FileApi {
  async function buildUpload(
    path: FilePath,
    mimeType: string,
    textParts: Record<string, string | number | boolean | undefined> = {},
  ): Promise<AxiosRequestConfig> {
    const data = new FormData();
    for (const [name, value] of Object.entries(textParts)) {
      if (value !== undefined) {
        data.append(name, String(value));
      }
    }
    await files.appendToFormData(data, 'file', path, mimeType).catch(rethrowStorageError);
    return {data, headers: {'Content-Type': 'multipart/form-data'}, timeout: TRANSFER_TIMEOUT_MS};
  }

  const buildAlignmentUpload = ({path, postsCsv, routeIndex, isReversed}: AlignmentFile) =>
    buildUpload(path, 'application/octet-stream', {postsCsv, routeIndex, isReversed});

  return {
    async uploadPhoto({recordId, photoId, path}, onProgress) {
      const request: AxiosRequestConfig = {
        ...(await buildUpload(path, getImageMimeType(path))),
        method: 'POST',
        url: `/records/${recordId}/photos`,
        params: {photoId},
        onUploadProgress: event => onProgress(event.progress ?? 0),
      };
      return requestJson(request, 'remoteKey');
    },
    async uploadLogo(projectId, party, path) {
      const upload = await buildUpload(path, getImageMimeType(path));
      const url = `/projects/${projectId}/logos/${party}`;
      return requestJson({...upload, method: 'PUT', url}, 'id');
    },
    async previewAlignment(projectId, file) {
      const url = `/projects/${projectId}/alignment/preview`;
      return requestJson({...(await buildAlignmentUpload(file)), method: 'POST', url}, 'routes');
    },
    async saveAlignment(projectId, file) {
      const url = `/projects/${projectId}/alignment`;
      return requestJson({...(await buildAlignmentUpload(file)), method: 'PUT', url}, 'id');
    },
    async downloadFile({key, path, rendition, onProgress}) {
      assertOnline(connection);
      const query = rendition ? `?rendition=${rendition}` : '';
      const url = `${connection.apiUrl}/files/${encodeURIComponent(key)}${query}`;
      await authorizer.authorize(accessToken => {
        const headers = {Authorization: `Bearer ${accessToken}`};
        return files.download({url, path, headers, signal, onProgress}).catch(error => {
          throw toAppError(error, 'offline');
        });
      });
    },
  };
}
