import { randomUUID } from 'node:crypto';
import { findRestriction, METERED_FUNCTIONS } from '@saoek/engine/plans.js';
import * as logger from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { createRefusal, defineUserCallable } from '../common/callable.js';
import { getUserDocument } from '../common/documents.js';
import { enforceRateLimit } from '../common/rateLimit.js';
import { DAY_MS, HOUR_MS } from '../common/time.js';
import { describeEntitlement, resolvePlan, updatePlanState } from './entitlement.js';

const REPLY_LIFETIME_MS = 7 * DAY_MS;
// A failed request is free for the user but not for the operator.
const ATTEMPT_LIMITS = [{ maxCount: 120, windowMs: HOUR_MS }];

const requestIdSchema = z.object({ requestId: z.uuid() });

/** Returns the document that holds the reply of a charged request, for a retry with the same `requestId`. */
export function getStoredReplyDocument(firestore, uid, name, requestId) {
  return getUserDocument(firestore, uid).collection('storedReplies').doc(`${name}-${requestId}`);
}

function listLiveReservations(state, time) {
  return state.reservations.filter((reservation) => reservation.expiresAt > time);
}

function assertAllowed({ name, requestId }, state, time) {
  const reservations = listLiveReservations(state, time);
  if (reservations.some((reservation) => reservation.requestId === requestId)) {
    throw createRefusal('aborted', 'requestInProgress', `Request ${requestId} is still running.`);
  }
  const entitlement = describeEntitlement(state, time);
  const reservedUnits = reservations.reduce((sum, reservation) => sum + reservation.units, 0);
  const restriction = findRestriction({ ...entitlement, usedUnits: entitlement.usedUnits + reservedUnits }, name);
  if (restriction) {
    throw createRefusal('permission-denied', restriction, `The entitlement does not allow ${name}.`, { entitlement });
  }
  if (!entitlement.hasAiConsent) {
    throw createRefusal('failed-precondition', 'consentRequired', 'The user has not given AI consent.', {
      entitlement,
    });
  }
}

/** Returns the stored `response` of a repeated request, or a new `reservation` that expires after `lifetimeMs`. */
function reserveUnits(dependencies, request, lifetimeMs) {
  const { uid, name, requestId, replyDocument } = request;
  return updatePlanState(dependencies, uid, async ({ state, saveState, transaction, time }) => {
    const stored = await transaction.get(replyDocument);
    if (stored.exists) {
      return { response: { reply: JSON.parse(stored.get('reply')), entitlement: describeEntitlement(state, time) } };
    }
    assertAllowed(request, state, time);
    const reservation = {
      id: randomUUID(),
      requestId,
      units: METERED_FUNCTIONS[name].units,
      cycleId: resolvePlan(state, time).cycleId,
      expiresAt: time + lifetimeMs,
    };
    saveState({ reservations: [...listLiveReservations(state, time), reservation] });
    return { reservation };
  });
}

function removeReservation(state, { id }) {
  return state.reservations.filter((reservation) => reservation.id !== id);
}

/** Charges the units, stores the reply and applies the handler's writes, all or none. */
function chargeUnits(dependencies, { uid, replyDocument }, reservation, { reply, commit }) {
  return updatePlanState(dependencies, uid, ({ state, saveState, transaction, time }) => {
    if (!listLiveReservations(state, time).some(({ id }) => id === reservation.id)) {
      throw new Error(`Reservation ${reservation.id} has expired, so its units may be spent.`);
    }
    const { cycleId, units } = reservation;
    const usedUnitsByCycle = { ...state.usedUnitsByCycle, [cycleId]: (state.usedUnitsByCycle[cycleId] ?? 0) + units };
    const newState = saveState({ usedUnitsByCycle, reservations: removeReservation(state, reservation) });
    transaction.set(replyDocument, { reply: JSON.stringify(reply), expiresAt: new Date(time + REPLY_LIFETIME_MS) });
    commit?.(transaction);
    return { reply, entitlement: describeEntitlement(newState, time) };
  });
}

/** A reservation that cannot be released here expires by itself. */
function releaseUnits(dependencies, { uid }, reservation) {
  return updatePlanState(dependencies, uid, ({ state, saveState }) =>
    saveState({ reservations: removeReservation(state, reservation) }),
  ).catch((error) => logger.error('releaseUnits failed.', { uid }, error));
}

/**
 * Defines the callable `name` of `METERED_FUNCTIONS`, which returns `{ reply, entitlement }`. Its data has a
 * `requestId`, the idempotency key, besides the fields of `schema`. `options.timeoutSeconds` is required, because it is
 * also the lifetime of the reservation.
 *
 * `handler({ uid, data })` returns `{ reply, commit? }`, where `commit(transaction)` adds writes to the transaction that
 * charges. If it throws, nothing is charged: a refusal reaches the app, and any other error becomes `aiUnavailable`.
 */
export function defineMeteredCallable(dependencies, { name, schema, options }, handler) {
  async function runMetered({ uid, data }) {
    const replyDocument = getStoredReplyDocument(dependencies.firestore, uid, name, data.requestId);
    const request = { uid, name, requestId: data.requestId, replyDocument };
    const { response, reservation } = await reserveUnits(dependencies, request, options.timeoutSeconds * 1000);
    if (response) return response;
    try {
      await enforceRateLimit(dependencies, `ai-${uid}`, ATTEMPT_LIMITS);
      return await chargeUnits(dependencies, request, reservation, await handler({ uid, data }));
    } catch (error) {
      await releaseUnits(dependencies, request, reservation);
      if (error instanceof HttpsError) throw error;
      // The message of a provider's error can quote the user's text, so it is not logged.
      logger.warn(`${name} failed.`, { errorType: error.constructor.name, status: error.status, code: error.code });
      throw createRefusal('unavailable', 'aiUnavailable', `${name} produced no valid reply.`);
    }
  }

  return defineUserCallable(dependencies, { schema: requestIdSchema.and(schema), options }, runMetered);
}
