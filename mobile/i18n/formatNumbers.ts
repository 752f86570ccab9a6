import type { DistanceUnit, Locale } from '@/lib/api/generated';
import { convertFromKm } from '@/lib/domain/distance';

const MINUS_SIGN = '\u2212';

function appendUnit(numberText: string, unit: string): string {
  return `${numberText}\u00A0${unit}`;
}

/** Separators and signs are written here because Hermes' Intl output differs between platforms. */
export function createNumberFormatter(locale: Locale, distanceUnit: DistanceUnit) {
  const decimalSeparator = locale === 'fr' ? ',' : '.';
  const groupSeparator = locale === 'fr' ? '\u00A0' : ',';

  function localizeDigits(decimalText: string): string {
    const [integerText = '', fractionText] = decimalText.split('.');
    const groupedText = integerText.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return fractionText ? groupedText + decimalSeparator + fractionText : groupedText;
  }

  function formatNumber(value: number, maxFractionDigits = 2): string {
    const rounded = Number(value.toFixed(maxFractionDigits));
    return (rounded < 0 ? MINUS_SIGN : '') + localizeDigits(String(Math.abs(rounded)));
  }

  function formatHours(hours: number): string {
    return appendUnit(formatNumber(hours), 'h');
  }

  function formatSignedHours(hours: number): string {
    return (Number(hours.toFixed(2)) > 0 ? '+' : '') + formatHours(hours);
  }

  function formatMinutes(minutes: number): string {
    return appendUnit(formatNumber(minutes, 0), 'min');
  }

  function formatMoney(cents: number, { isRounded = false } = {}): string {
    const amountText = localizeDigits((Math.abs(cents) / 100).toFixed(isRounded ? 0 : 2));
    const sign = cents < 0 ? MINUS_SIGN : '';
    return sign + (locale === 'fr' ? appendUnit(amountText, '$') : `$${amountText}`);
  }

  function formatDistance(km: number): string {
    return appendUnit(formatNumber(convertFromKm(km, distanceUnit), 1), distanceUnit);
  }

  /** The initial text of a numeric field: no grouping, and empty for a missing value. */
  function formatDecimalInput(value: number | null | undefined): string {
    if (value === null || value === undefined) return '';
    return String(Number(value.toFixed(2))).replace('.', decimalSeparator);
  }

  function formatMoneyInput(cents: number | null | undefined): string {
    if (cents === null || cents === undefined) return '';
    return (cents / 100).toFixed(2).replace('.', decimalSeparator);
  }

  return {
    formatNumber,
    formatHours,
    formatSignedHours,
    formatMinutes,
    formatMoney,
    formatDistance,
    formatDecimalInput,
    formatMoneyInput,
  };
}
