import type { MailAttachment } from '../gateways/mail';
import type { Services } from '../services';

/** A file that the server has saved in `gateways.files`, such as a rendered PDF. */
interface StoredAttachment {
  filename: string;
  contentType: string;
  storageKey: string;
}

/** An image from a phone, which uploads it apart from the request that names it. */
interface UploadedAttachment {
  /** The file name without its extension, which depends on the upload's content type. */
  baseName: string;
  companyId: string;
  fileId: string;
  /** The ISO instant after which the mail is sent without this image. */
  uploadDeadline: string;
}

/** A job's payload is JSON, so it holds a reference in place of the content. */
export type AttachmentReference = StoredAttachment | UploadedAttachment;

/** Throws while the upload is missing and `uploadDeadline` has not passed, so that the job retries. */
async function findUpload(
  { database }: Services,
  { baseName, companyId, fileId, uploadDeadline }: UploadedAttachment,
): Promise<StoredAttachment | undefined> {
  const file = await database
    .selectFrom('files')
    .select(['storageKey', 'contentType'])
    .where('companyId', '=', companyId)
    .where('id', '=', fileId)
    .executeTakeFirst();
  if (!file && Date.now() < Date.parse(uploadDeadline)) {
    throw new Error(`The attachment with fileId ${fileId} has not been uploaded yet`);
  }
  return file && { ...file, filename: `${baseName}.${file.contentType.replace('image/', '')}` };
}

export async function loadAttachments(
  services: Services,
  references: AttachmentReference[],
): Promise<MailAttachment[]> {
  const attachments: MailAttachment[] = [];
  for (const reference of references) {
    const file = 'storageKey' in reference ? reference : await findUpload(services, reference);
    if (file) {
      const content = await services.gateways.files.loadFile(file.storageKey);
      attachments.push({ filename: file.filename, contentType: file.contentType, content });
    }
  }
  return attachments;
}
