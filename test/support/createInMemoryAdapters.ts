import type {
  Adapters,
  Coordinates,
  DocumentService,
  LocationResult,
  LocationService,
  PickedDocument,
  FileDownload,
  SharedDocument,
  StoredDocument,
} from "@/lib/device/adapters";
import { createFakeBackgroundAdapters } from "@/test/support/createFakeBackgroundAdapters";
import {
  createInMemorySyncAdapters,
  type ServerConnection,
} from "@/test/support/createInMemorySyncAdapters";
import { FakeDateTimePicker } from "@/test/support/FakeDateTimePicker";

export const DEFAULT_COORDINATES = { lat: 33.4152, lng: -111.8315 };

/** With `pending`, the call never settles. */
export type FakeLocationResult = LocationResult | { status: "pending" };

class FakeLocationService implements LocationService {
  result: FakeLocationResult = {
    status: "found",
    coordinates: DEFAULT_COORDINATES,
  };
  recentPosition: Coordinates | null = null;
  watchCount = 0;
  requests: { canPrompt: boolean }[] = [];

  async getPosition(options: { canPrompt: boolean }) {
    this.requests.push(options);
    return this.result.status === "pending"
      ? new Promise<never>(() => {})
      : this.result;
  }

  async getRecentPosition() {
    return this.recentPosition;
  }

  /** Reports a fix to the latest watch. */
  emitPosition = (_coordinates: Coordinates) => {};

  watchPosition({
    onAccess,
    onPosition,
  }: Parameters<LocationService["watchPosition"]>[0]) {
    const { status } = this.result;
    onAccess(
      status === "denied" || status === "approximate" ? status : "precise",
    );
    this.emitPosition = (coordinates) => onPosition?.(coordinates);
    if (status === "found") this.emitPosition(this.result.coordinates);
    this.watchCount += 1;
    return () => {
      this.watchCount -= 1;
    };
  }
}

class FakeDocumentService implements DocumentService {
  /** Null until `selectDocument`: the user cancels the picker. */
  pickedDocument: PickedDocument | null = null;
  sharedDocuments: (SharedDocument | StoredDocument)[] = [];
  downloadToFile = jest.fn<Promise<StoredDocument>, [FileDownload]>();
  shareText = jest.fn(async (_text: string) => {});

  selectDocument(name: string, content: BlobPart) {
    const file = new File([content], name);
    this.pickedDocument = { name, byteCount: file.size, file };
  }

  async pickSpreadsheet() {
    return this.pickedDocument;
  }

  async pickPdf() {
    return this.pickedDocument;
  }

  async shareDocument(document: SharedDocument | StoredDocument) {
    this.sharedDocuments.push(document);
  }
}

export function createInMemoryAdapters(connection: ServerConnection) {
  return {
    ...createInMemorySyncAdapters(connection),
    ...createFakeBackgroundAdapters(),
    location: new FakeLocationService(),
    documents: new FakeDocumentService(),
    DateTimePicker: FakeDateTimePicker,
    setColorScheme: jest.fn(),
  } satisfies Adapters;
}
