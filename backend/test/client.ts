import { SERVER_TIME_HEADER } from "@gym/contract/platform/durations";
import { errorBodySchema, type ErrorBody } from "@gym/contract/platform/errors";
import {
  routeUrl,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from "@gym/contract/platform/route";
import { serviceRoutes } from "@gym/contract/platform/service";
import { authRoutes } from "@gym/contract/members/accounts/auth";
import type { BookableType } from "@gym/contract/gyms/location";
import { everyDay } from "@gym/contract/gyms/openHours";
import { sandboxRoutes, type TestMember } from "@gym/contract/sandbox/controls";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import {
  locationAdminRoutes,
  type NewFacility,
  type NewLocation,
} from "@gym/contract/office/locations";
import { staffSignInRoutes } from "@gym/contract/office/signIn";
import assert from "node:assert/strict";

export const ADMIN = {
  email: "admin@gym.example",
  password: "a password for tests",
};

/** A token, or anything that holds one: a member, or a gate. */
export type Bearer = string | { accessToken: string } | { key: string };

export type CallOptions<R extends Route> = Partial<RouteRequest<R>> & {
  as?: Bearer;
  headers?: Record<string, string>;
};

export interface Answer<R extends Route> {
  status: number;
  headers: Headers;
  body: RouteResponse<R> & Partial<ErrorBody>;
}

const tokenOf = (bearer: Bearer) =>
  typeof bearer === "string"
    ? bearer
    : "key" in bearer
      ? bearer.key
      : bearer.accessToken;

/** Calls a running server over HTTP. Staff routes are called as the admin unless `as` says otherwise. */
export class TestClient {
  private adminToken?: Promise<string>;

  constructor(readonly url: string) {}

  /** Any status is returned. The answer must match its schema exactly, with no extra field. */
  async send<R extends Route>(
    route: R,
    options: CallOptions<R> = {},
  ): Promise<Answer<R>> {
    if (
      options.as !== undefined ||
      (route.access !== "staff" && route.access !== "admin")
    )
      return this.fetchRoute(route, options);
    const answer = await this.fetchRoute(route, {
      ...options,
      as: await this.admin(),
    });
    if (answer.status !== 401) return answer;
    this.adminToken = undefined;
    return this.fetchRoute(route, { ...options, as: await this.admin() });
  }

  /** The body of a successful answer; anything else throws. */
  async call<R extends Route>(
    route: R,
    options: CallOptions<R> = {},
  ): Promise<RouteResponse<R>> {
    const { status, body } = await this.send(route, options);
    assert(
      status < 300,
      `${route.method} ${route.path} answered ${status} ${JSON.stringify(body)}`,
    );
    return body;
  }

  admin(): Promise<string> {
    return (this.adminToken ??= this.call(staffSignInRoutes.logIn, {
      body: ADMIN,
    }).then((pair) => pair.accessToken));
  }

  /** A 24-hour gym in Tokyo for 40 people, unless `fields` say otherwise. */
  makeGym(fields: Partial<NewLocation> = {}) {
    const usual = {
      name: "Test Gym",
      area: "Shibuya",
      lat: 35.658,
      lng: 139.7016,
      timeZone: "Asia/Tokyo",
      capacity: 40,
      openHours: everyDay("24h"),
    };
    return this.call(locationAdminRoutes.createLocation, {
      body: { ...usual, ...fields },
    });
  }

  makeBooth(
    locationId: string,
    type: BookableType = "golf",
    fields: Partial<NewFacility> = {},
  ) {
    return this.call(locationAdminRoutes.createFacility, {
      body: { locationId, type, name: "Booth A", ...fields },
    });
  }

  makeGate(locationId: string, name = "Front door") {
    return this.call(gateAdminRoutes.createGate, {
      body: { locationId, name },
    });
  }

  async makeMembers(
    count: number,
    homeLocationId?: string,
  ): Promise<TestMember[]> {
    return (
      await this.call(sandboxRoutes.makeMembers, {
        body: { count, homeLocationId },
      })
    ).items;
  }

  async makeMember(homeLocationId?: string): Promise<TestMember> {
    return (await this.makeMembers(1, homeLocationId))[0]!;
  }

  async now(): Promise<Date> {
    return new Date(
      Number(
        (await this.send(serviceRoutes.config)).headers.get(SERVER_TIME_HEADER),
      ),
    );
  }

  /** Moves the sandbox's clock and runs what falls due. Access tokens age too, so the members given get new ones. */
  async moveClock(
    to: Date | string,
    ...members: { accessToken: string; refreshToken: string }[]
  ): Promise<void> {
    await this.call(sandboxRoutes.moveClock, {
      body: { now: new Date(to).toISOString() },
    });
    await this.refresh(...members);
  }

  async refresh(
    ...members: { accessToken: string; refreshToken: string }[]
  ): Promise<void> {
    await Promise.all(
      members.map(async (member) =>
        Object.assign(
          member,
          await this.call(authRoutes.refresh, {
            body: { refreshToken: member.refreshToken },
          }),
        ),
      ),
    );
  }

  private async fetchRoute<R extends Route>(
    route: R,
    options: CallOptions<R>,
  ): Promise<Answer<R>> {
    const { params, query, body } = options as {
      params?: Record<string, unknown>;
      query?: object;
      body?: unknown;
    };
    const url = new URL(routeUrl(route, params), this.url);
    for (const [name, value] of Object.entries(query ?? {}))
      if (value !== undefined) url.searchParams.set(name, String(value));
    const isRaw =
      body === undefined ||
      body instanceof FormData ||
      body instanceof Uint8Array;
    const response = await fetch(url, {
      method: route.method,
      headers: {
        ...(!isRaw && { "content-type": "application/json" }),
        ...(options.as && { authorization: `Bearer ${tokenOf(options.as)}` }),
        ...options.headers,
      },
      body: isRaw ? (body as FormData | undefined) : JSON.stringify(body),
    });
    const isJson = response.headers
      .get("content-type")
      ?.startsWith("application/json");
    const answer: unknown = isJson
      ? await response.json()
      : await response.text();
    const schema = response.ok ? route.response : errorBodySchema;
    if (schema)
      assert.deepEqual(
        answer,
        schema.parse(answer),
        `${route.path} answered with something that its schema lacks`,
      );
    return {
      status: response.status,
      headers: response.headers,
      body: answer as Answer<R>["body"],
    };
  }
}
