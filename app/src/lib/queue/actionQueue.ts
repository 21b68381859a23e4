import type { Endpoint, EndpointInput, EndpointResponse } from '@kaurimi/core/api/endpoint';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { type ApiClient, createApiRequest } from '@/lib/api/apiClient';
import { ApiError, isFinalRefusal, UnreachableError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n/i18n';
import { logError } from '@/lib/log';
import { deletePhotoFile } from '@/lib/photos/photoFiles';
import type { LocalPhoto } from '@/lib/photos/types';

import { ACTION_FORMAT_VERSION, type ActionStorage, type StoredAction } from './actionStorage';

/** After this many replies with status 500, an action is shown as failed so that it stops blocking the rest. */
const MAX_SERVER_ERRORS = 5;

export interface QueuedAction extends StoredAction {
  /** `confirmed`: the server applied it, and the queries that show its effect are still refetching. */
  status: 'pending' | 'confirmed' | 'refused';
  isStored: boolean;
  serverErrorCount: number;
}

export interface ActionOptions {
  label: string;
  photo?: LocalPhoto | null;
}

interface Submission {
  resolve(response: unknown): void;
  reject(error: unknown): void;
}

function restoreAction(action: StoredAction): QueuedAction {
  return { ...action, status: action.refusal ? 'refused' : 'pending', isStored: true, serverErrorCount: 0 };
}

/** Stores each write with its idempotency key before sending it, and sends writes one at a time, in order. */
export class ActionQueue {
  readonly store = createStore(() => ({ actions: [] as QueuedAction[] }));
  private readonly submissions = new Map<string, Submission>();
  private isFlushing = false;

  constructor(
    private readonly api: ApiClient,
    private readonly storage: ActionStorage,
    private readonly refetchQueries: () => Promise<void>,
  ) {}

  private get actions(): QueuedAction[] {
    return this.store.getState().actions;
  }

  async restore(): Promise<void> {
    const storedActions = await this.storage.loadAll();
    this.store.setState({ actions: storedActions.map(restoreAction) });
  }

  /** For one-tap actions. A refusal stays on screen until it is dismissed. Returns the action's id. */
  enqueue<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    { label, photo = null }: ActionOptions,
  ): string {
    const action: QueuedAction = {
      ...createApiRequest(endpoint, input),
      version: ACTION_FORMAT_VERSION,
      id: randomUUID(),
      sequence: Math.max(Date.now(), (this.actions.at(-1)?.sequence ?? 0) + 1),
      label,
      photo,
      refusal: null,
      status: 'pending',
      isStored: false,
      serverErrorCount: 0,
    };
    this.store.setState({ actions: [...this.actions, action] });
    void this.storeAndFlush(action);
    return action.id;
  }

  /**
   * For forms. Resolves to the response, or to null when the action stays queued for later. Rejects with
   * an ApiError, and leaves the queue, when the server refuses it while the form is waiting.
   */
  submit<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: ActionOptions,
  ): Promise<EndpointResponse<E> | null> {
    return new Promise((resolve, reject) =>
      this.submissions.set(this.enqueue(endpoint, input, options), { resolve, reject }),
    );
  }

  /** Sends a refused action again, with the same idempotency key. */
  retry(action: QueuedAction): void {
    const changes = { status: 'pending', refusal: null, isStored: false, serverErrorCount: 0 } as const;
    this.updateAction(action.id, changes);
    void this.storeAndFlush({ ...action, ...changes });
  }

  async discard(action: QueuedAction): Promise<void> {
    this.dropFromMemory(action.id);
    await this.deleteStoredAction(action);
  }

  /** Sends pending actions until none is left or one has to be retried later. */
  async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    try {
      let action = this.findNextAction();
      while (action?.isStored && (await this.sendAction(action))) action = this.findNextAction();
    } catch (error) {
      logError('Flushing the action queue', error);
    } finally {
      this.isFlushing = false;
    }
  }

  private findNextAction(): QueuedAction | undefined {
    return this.actions.find(({ status }) => status === 'pending');
  }

  private async storeAndFlush(action: QueuedAction): Promise<void> {
    try {
      await this.storage.save(action);
      this.updateAction(action.id, { isStored: true });
      if (!this.api.connectivity.getState().isReachable) this.takeSubmission(action.id)?.resolve(null);
    } catch (error) {
      logError('Storing a queued action', error);
      await this.refuseAction(
        action,
        new ApiError(0, { code: 'device_error', message: i18n.t('sync.storageFailed') }),
      );
    }
    await this.flush();
  }

  /** Returns false when the action must be retried later. */
  private async sendAction(action: QueuedAction): Promise<boolean> {
    let response: unknown;
    try {
      if (action.photo) await this.api.uploadPhoto(action.photo);
      response = await this.api.send(action, { idempotencyKey: action.id });
    } catch (error) {
      return this.handleSendError(action, error);
    }
    this.updateAction(action.id, { status: 'confirmed' });
    void this.refetchQueries().then(() => {
      this.dropFromMemory(action.id);
      this.takeSubmission(action.id)?.resolve(response);
    });
    await this.deleteStoredAction(action);
    return true;
  }

  private async handleSendError(action: QueuedAction, error: unknown): Promise<boolean> {
    if (error instanceof ApiError) {
      const serverErrorCount = action.serverErrorCount + (error.status === 500 ? 1 : 0);
      this.updateAction(action.id, { serverErrorCount });
      if (isFinalRefusal(error) || serverErrorCount >= MAX_SERVER_ERRORS) {
        await this.refuseAction(action, error);
        return true;
      }
    } else if (!(error instanceof UnreachableError)) {
      logError(`Preparing ${action.method} ${action.path}`, error);
      await this.refuseAction(
        action,
        new ApiError(0, { code: 'device_error', message: i18n.t('common.unexpectedError') }),
      );
      return true;
    }
    for (const { id, status, isStored } of this.actions) {
      if (status === 'pending' && isStored) this.takeSubmission(id)?.resolve(null);
    }
    return false;
  }

  private async refuseAction(action: QueuedAction, error: ApiError): Promise<void> {
    // A refusal usually means that the screen was stale.
    void this.refetchQueries();
    const submission = this.takeSubmission(action.id);
    const refusal = { code: error.code, message: error.message };
    if (submission) this.dropFromMemory(action.id);
    else this.updateAction(action.id, { status: 'refused', refusal });
    // The form still holds the photo of a rejected submission, so its file is kept.
    const storageWrite = submission
      ? this.storage.remove(action.id)
      : this.storage.save({ ...action, refusal });
    await storageWrite.catch((storageError) => logError('Storing a refusal', storageError));
    submission?.reject(error);
  }

  private async deleteStoredAction(action: QueuedAction): Promise<void> {
    await this.storage.remove(action.id);
    if (action.photo) deletePhotoFile(action.photo);
  }

  private takeSubmission(actionId: string): Submission | undefined {
    const submission = this.submissions.get(actionId);
    this.submissions.delete(actionId);
    return submission;
  }

  private updateAction(actionId: string, changes: Partial<QueuedAction>): void {
    this.store.setState({
      actions: this.actions.map((action) => (action.id === actionId ? { ...action, ...changes } : action)),
    });
  }

  private dropFromMemory(actionId: string): void {
    this.store.setState({ actions: this.actions.filter(({ id }) => id !== actionId) });
  }
}
