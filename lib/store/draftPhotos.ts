import type { OperationInput, Schemas } from "@/lib/api/types";
import type { DraftStore } from "@/lib/store/types";
import type { PhotoPaths, UploadQueue } from "@/lib/store/uploadQueue";

const DRAFT_PHOTOS_KEY = "draft_photos";

export interface DraftPhoto extends PhotoPaths {
  id: string;
  /** Names the form that holds the photo. A form holds one at most. */
  draftKey: string;
  payload: Schemas["PhotoPayload"];
}

/** Lets a part of a form, such as one row of a list, hold a photo of its own. */
export function getNestedDraftKey(draftKey: string, partId: string): string {
  return `${draftKey}/${partId}`;
}

/** Whether `key` is `formDraftKey` or one of its nested keys. */
export function isKeyOfForm(key: string, formDraftKey: string): boolean {
  return (
    key === formDraftKey || key.startsWith(getNestedDraftKey(formDraftKey, ""))
  );
}

/** The photos of unsaved forms. Their files are stored, and nothing of them is queued. */
export class DraftPhotos {
  constructor(
    private readonly drafts: DraftStore,
    private readonly uploadQueue: UploadQueue,
  ) {}

  listPhotoIds(): string[] {
    return this.listPhotos().map(({ id }) => id);
  }

  findPhoto(draftKey: string): DraftPhoto | undefined {
    return this.listPhotos().find((photo) => photo.draftKey === draftKey);
  }

  /** Replaces the form's previous photo. A repeat with the same `id` is safe. */
  async savePhoto(
    sourceUri: string,
    photo: Omit<DraftPhoto, keyof PhotoPaths>,
  ): Promise<void> {
    await this.deletePhoto(photo.draftKey);
    const paths = await this.uploadQueue.saveFiles(
      photo.id,
      sourceUri,
      photo.payload,
    );
    await this.savePhotos([...this.listPhotos(), { ...photo, ...paths }]);
  }

  /** The files stay if the photo has been queued, since its upload then owns them. */
  async deletePhoto(draftKey: string): Promise<void> {
    const photo = this.findPhoto(draftKey);
    if (!photo) return;
    await this.savePhotos(this.listPhotos().filter((other) => other !== photo));
    if (!this.uploadQueue.uploads.has(photo.id))
      await this.uploadQueue.deleteFiles(photo.id);
  }

  /** Deletes the photo of a form, and those under its nested keys. */
  async deleteFormPhotos(draftKey: string): Promise<void> {
    for (const photo of this.listPhotos()) {
      if (isKeyOfForm(photo.draftKey, draftKey))
        await this.deletePhoto(photo.draftKey);
    }
  }

  /** What a saved form queues before the record that links `photoId`. Empty for any other photo. */
  buildCreations(photoId: string | null): OperationInput[] {
    return this.listPhotos()
      .filter(({ id }) => id === photoId)
      .map(({ id, payload }) => ({
        table: "photos",
        op: "create",
        record_id: id,
        payload,
      }));
  }

  private listPhotos(): DraftPhoto[] {
    return this.drafts.getDraft<DraftPhoto[]>(DRAFT_PHOTOS_KEY) ?? [];
  }

  private savePhotos(photos: DraftPhoto[]): Promise<void> {
    return photos.length > 0
      ? this.drafts.saveDraft(DRAFT_PHOTOS_KEY, photos)
      : this.drafts.deleteDraft(DRAFT_PHOTOS_KEY);
  }
}
