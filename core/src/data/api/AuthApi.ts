import type {AuthOptionsReply, SessionReply} from '../../contract/auth';
import type {Language} from '../../domain/records/records';
import {readDeviceName} from '../DeviceName';
import type {Platform} from '../platform';
import {send} from './http';

export interface Login {
  email: string;
  password: string;
}

export interface GoogleLogin {
  idToken: string;
  /** Joins Google to a password account with the same address. */
  password?: string;
}

/** The calls that need no access token. */
export class AuthApi {
  constructor(private readonly platform: Platform) {}

  options(): Promise<AuthOptionsReply> {
    return send(this.platform, {method: 'GET', path: '/auth/options'});
  }

  register(login: Login & {language: Language}): Promise<SessionReply> {
    return this.beginSession('/auth/register', login);
  }

  login(login: Login): Promise<SessionReply> {
    return this.beginSession('/auth/login', login);
  }

  google(login: GoogleLogin): Promise<SessionReply> {
    return this.beginSession('/auth/google', login);
  }

  refresh(refreshToken: string | undefined): Promise<SessionReply> {
    return this.post('/auth/refresh', {refreshToken});
  }

  logout(refreshToken?: string): Promise<void> {
    return this.changeSession('/auth/logout', {refreshToken});
  }

  requestReset(email: string, language: Language): Promise<void> {
    return this.post('/auth/reset', {email, language});
  }

  confirmReset(reset: Login & {code: string}): Promise<void> {
    return this.post('/auth/reset/confirm', reset);
  }

  private async beginSession(
    path: string,
    proof: Login | GoogleLogin,
  ): Promise<SessionReply> {
    const {name: deviceName} = await readDeviceName(this.platform);
    return this.changeSession(path, {...proof, deviceName});
  }

  private changeSession<Reply>(path: string, body: object): Promise<Reply> {
    const {sessionCookie} = this.platform;
    const request = (): Promise<Reply> => this.post(path, body);
    return sessionCookie ? sessionCookie.replace(request) : request();
  }

  private post<Reply>(path: string, body: object): Promise<Reply> {
    return send(this.platform, {
      method: 'POST',
      path,
      body: JSON.stringify(body),
    });
  }
}
