import * as v from 'valibot';

import {
  emailField,
  MAILED_CODE_DIGITS,
  newEmailField,
  MAX_PASSWORD_LENGTH,
  newPasswordField,
} from '../contract/auth';
import {
  isDay,
  isStorableText,
  type Day,
  type Money,
} from '../domain/records/fields';
import {LIMITS} from '../domain/records/limits';
import {looksLikeCurrency} from '../domain/values/currency';
import {digitsOf, withWesternDigits} from '../domain/values/digits';
import {
  formatterFor,
  type FormatSettings,
  type Formatter,
} from '../i18n/format';
import {translatorFor, type Translate} from '../i18n/i18n';

type Input<Value> = v.GenericSchema<string, Value>;

/** Schemas that turn typed text into values, with errors in the user's language. */
export class Inputs {
  readonly t: Translate;
  private readonly format: Formatter;

  constructor(settings: FormatSettings) {
    this.t = translatorFor(settings.language);
    this.format = formatterFor(settings);
  }

  /** An empty field gives null. */
  optional<Value>(input: Input<Value>): Input<Value | null> {
    const blank = v.pipe(
      v.string(),
      v.transform(() => null),
    );
    return v.lazy(typed => (String(typed).trim() === '' ? blank : input));
  }

  text(max: number): Input<string> {
    return v.pipe(
      this.required(),
      v.maxLength(max, this.tooLong(max)),
      v.check(isStorableText, this.t('validation.brokenCharacter')),
    );
  }

  day(): Input<Day> {
    return v.pipe(v.string(), v.check(isDay, this.t('validation.day')));
  }

  /** Today at the latest. A day that is saved already passes. */
  pastDay(today: Day, savedDay?: Day): Input<Day> {
    return v.pipe(
      this.day(),
      v.check(
        day => day <= today || day === savedDay,
        this.t('validation.futureDay'),
      ),
    );
  }

  time(): Input<string> {
    return v.pipe(v.string(), v.isoTime(this.t('validation.time')));
  }

  amountOrZero(): Input<Money> {
    return v.pipe(
      v.string(),
      v.rawTransform(({dataset, addIssue, NEVER}) => {
        const parsed = this.format.parseAmount(dataset.value);
        if (parsed.ok) return parsed.amount;
        addIssue({
          message: this.t(`validation.amount.${parsed.error}`, {
            max: this.format.amount(LIMITS.amount),
          }),
        });
        return NEVER;
      }),
    );
  }

  amount(): Input<Money> {
    return v.pipe(
      this.amountOrZero(),
      v.minValue(1, this.t('validation.amount.zero')),
    );
  }

  /** In hundredths. It is typed as an amount is. */
  quantity(): Input<number> {
    const message = this.t('validation.quantity', {
      min: this.format.quantity(1),
      max: this.format.quantity(LIMITS.lineQuantity),
    });
    return v.pipe(
      v.string(),
      v.transform(typed => this.format.parseAmount(typed)),
      v.transform(parsed => (parsed.ok ? parsed.amount : 0)),
      v.minValue(1, message),
      v.maxValue(LIMITS.lineQuantity, message),
    );
  }

  wholeNumber(min: number, max: number): Input<number> {
    const message = this.t('validation.wholeNumber', {min, max});
    return v.pipe(
      v.string(),
      v.trim(),
      v.transform(withWesternDigits),
      v.digits(message),
      v.transform(Number),
      v.minValue(min, message),
      v.maxValue(max, message),
    );
  }

  /** A symbol that is saved already passes, since release 1 took any text. */
  currency(saved: string): Input<string> {
    return v.pipe(
      this.text(LIMITS.currency),
      v.check(
        typed => looksLikeCurrency(typed) || typed === saved.trim(),
        this.t('validation.currency'),
      ),
    );
  }

  email(): Input<string> {
    return v.pipe(
      this.required(),
      v.check(typed => v.is(emailField, typed), this.t('errors.invalid_email')),
    );
  }

  newEmail(): Input<string> {
    return v.pipe(
      this.required(),
      v.check(
        typed => v.is(newEmailField, typed),
        this.t('errors.invalid_email'),
      ),
    );
  }

  mailedCode(): Input<string> {
    const digits = MAILED_CODE_DIGITS;
    return v.pipe(
      v.string(),
      v.transform(digitsOf),
      v.length(digits, this.t('validation.resetCode', {digits})),
    );
  }

  password(): Input<string> {
    return v.pipe(
      v.string(),
      v.nonEmpty(this.t('validation.required')),
      v.maxLength(MAX_PASSWORD_LENGTH, this.tooLong(MAX_PASSWORD_LENGTH)),
    );
  }

  newPassword(): Input<string> {
    return v.pipe(
      this.password(),
      v.check(
        typed => v.is(newPasswordField, typed),
        this.t('errors.weak_password'),
      ),
    );
  }

  private required(): Input<string> {
    return v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(this.t('validation.required')),
    );
  }

  private tooLong(max: number): string {
    return this.t('validation.tooLong', {max: this.format.count(max)});
  }
}
