import { LIMITS, type Plan } from '@anouta/core';
import type { BillingService, StoreEntitlement } from '@anouta/mobile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

interface Transaction {
  transactionId: string;
  plan: Plan;
  expiresAt: string;
}

const STORAGE_KEY = 'anouta-dev.transaction';
const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DAYS = { free: 0, trial: LIMITS.trialDays, premium: 30 };

async function readTransaction(): Promise<Transaction | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as Transaction);
}

async function writeTransaction(
  plan: Plan,
  transactionId: string = randomUUID(),
): Promise<Transaction> {
  const expiresAt = new Date(Date.now() + PLAN_DAYS[plan] * DAY_MS).toISOString();
  const transaction = { transactionId, plan, expiresAt };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(transaction));
  return transaction;
}

function createEntitlement(transaction: Transaction): StoreEntitlement {
  const { plan, expiresAt } = transaction;
  const hasExpired = Date.parse(expiresAt) <= Date.now();
  return { plan: hasExpired ? 'free' : plan, expiresAt, receipt: JSON.stringify(transaction) };
}

async function readEntitlement(): Promise<StoreEntitlement | null> {
  const transaction = await readTransaction();
  return transaction && createEntitlement(transaction);
}

/** Changes the subscription as a store does outside the app: `premium` renews it, `free` ends it. */
export async function setStorePlan(plan: Plan): Promise<void> {
  await writeTransaction(plan, (await readTransaction())?.transactionId);
}

/** A store in which every purchase succeeds. Only the dev server accepts its receipts. */
export const localBilling: BillingService = {
  getMonthlyPrice: async () => '¥480',
  getEntitlement: readEntitlement,
  restore: readEntitlement,
  purchase: async (plan) => createEntitlement(await writeTransaction(plan)),
};
