import type { Endpoint, EndpointInput, EndpointResponse } from '@kaurimi/core/api/endpoint';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { type ApiClient, type ApiRequest, createApiRequest } from '@/lib/api/apiClient';
import { ApiError, isFinalRefusal, UnreachableError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n/i18n';
import { logError } from '@/lib/log';
import { deletePhotoFile } from '@/lib/photos/photoFiles';
import type { LocalPhoto } from '@/lib/photos/types';

import { ACTION_FORMAT_VERSION, type ActionStorage, type StoredAction } from './actionStorage';
import { listBatchRefusals } from './listBatchRefusals';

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
  itemLabels?: StoredAction['itemLabels'];
}

interface Submission {
  resolve(response: unknown): void;
  reject(error: unknown): void;
  isCallerMounted(): boolean;
}

function restoreAction(action: StoredAction): QueuedAction {
  return { ...action, status: action.refusal ? 'refused' : 'pending', isStored: true, serverErrorCount: 0 };
}

function logRefusalStorageError(error: unknown): void {
  logError('Storing a refusal', error);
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
  enqueue<E extends Endpoint>(endpoint: E, input: EndpointInput<E>, options: ActionOptions): string {
    const action = this.appendAction(createApiRequest(endpoint, input), options);
    void this.storeAndFlush(action);
    return action.id;
  }

  /**
   * For forms. Resolves to the response, or to null when the action stays in the queue. A refusal rejects
   * with an ApiError while `isCallerMounted()` is true, and otherwise stays in the queue as a refused action.
   */
  submit<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: ActionOptions,
    isCallerMounted = () => true,
  ): Promise<EndpointResponse<E> | null> {
    return new Promise((resolve, reject) =>
      this.submissions.set(this.enqueue(endpoint, input, options), { resolve, reject, isCallerMounted }),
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

  private appendAction(
    request: ApiRequest,
    { label, itemLabels, photo = null }: ActionOptions,
    refusal: StoredAction['refusal'] = null,
  ): QueuedAction {
    const action: QueuedAction = {
      ...request,
      version: ACTION_FORMAT_VERSION,
      id: randomUUID(),
      sequence: Math.max(Date.now(), (this.actions.at(-1)?.sequence ?? 0) + 1),
      label,
      itemLabels,
      photo,
      refusal,
      status: refusal ? 'refused' : 'pending',
      isStored: false,
      serverErrorCount: 0,
    };
    this.store.setState({ actions: [...this.actions, action] });
    return action;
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
    if (!this.hasMountedCaller(action.id)) await this.keepBatchRefusals(action, response);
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
    const hasMountedCaller = this.hasMountedCaller(action.id);
    const submission = this.takeSubmission(action.id);
    if (hasMountedCaller) {
      // The form still holds the photo of a rejected submission, so its file is kept.
      this.dropFromMemory(action.id);
      await this.storage.remove(action.id).catch(logRefusalStorageError);
      submission?.reject(error);
    } else {
      const refusal = { code: error.code, message: error.message };
      this.updateAction(action.id, { status: 'refused', refusal });
      await this.storage.save({ ...action, refusal }).catch(logRefusalStorageError);
      submission?.resolve(null);
    }
  }

  private async keepBatchRefusals(action: QueuedAction, response: unknown): Promise<void> {
    for (const { request, label, refusal } of listBatchRefusals(action, response)) {
      await this.storage.save(this.appendAction(request, { label }, refusal)).catch(logRefusalStorageError);
    }
  }

  private hasMountedCaller(actionId: string): boolean {
    return this.submissions.get(actionId)?.isCallerMounted() ?? false;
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
