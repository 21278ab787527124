<template id="loading-template">
  <div>
    <div class="card skeleton-card">
      <div class="skeleton skeleton-plate"></div>
      <div class="skeleton skeleton-line"></div>
    </div>
    <p class="loading-text" role="status">Opening your pass…</p>
    <div class="skeleton skeleton-page"></div>
  </div>
</template>

<template id="message-template">
  <div class="card message">
    <div class="message-icon">
      <svg class="icon" aria-hidden="true"><use /></svg>
    </div>
    <div role="alert">
      <h2 data-text="title"></h2>
      <p data-text="advice"></p>
    </div>
    <button class="button" type="button">Retry</button>
  </div>
</template>

<template id="pass-template">
  <div>
    <div class="card">
      <div class="vehicle">
        <span class="plate" data-text="plate" aria-hidden="true" translate="no"></span>
        <span class="screen-reader-only" data-text="spokenPlate"></span>
        <span class="vehicle-description" data-text="vehicleDescription"></span>
      </div>
      <dl class="pass-details">
        <div>
          <dt>Shared with</dt>
          <dd data-text="renterName" translate="no"></dd>
        </div>
        <div>
          <dt>Ends (Jamaica time)</dt>
          <dd data-text="end"></dd>
        </div>
      </dl>
    </div>
    <p class="notice">
      <svg class="icon" aria-hidden="true"><use href="#signal" /></svg>
      Opening this pass needs internet. Keep this tab open if you may lose signal.
    </p>
    <div class="documents"></div>
    <p class="disclaimer">
      Shared by the vehicle’s owner. Criss is not affiliated with the Government of Jamaica.
    </p>
  </div>
</template>

<template id="document-template">
  <section class="document">
    <div class="document-heading">
      <div>
        <h2 data-text="title"></h2>
        <p></p>
      </div>
      <span class="badge">
        <svg class="icon" aria-hidden="true"><use /></svg>
        <span></span>
      </span>
    </div>
  </section>
</template>

<template id="page-template">
  <div class="page" data-state="loading">
    <canvas role="img" width="0" height="0"></canvas>
    <button class="icon-button page-zoom" type="button">
      <svg class="icon" aria-hidden="true"><use href="#expand" /></svg>
    </button>
    <div class="page-message">
      <p aria-live="polite"></p>
      <button class="button page-retry" type="button">Retry</button>
    </div>
  </div>
</template>

<template id="zoom-template">
  <dialog class="zoom" aria-labelledby="zoom-title">
    <h2 id="zoom-title" data-text="title"></h2>
    <div class="zoom-viewport" role="group" aria-label="Scrollable page" tabindex="0">
      <canvas role="img" width="0" height="0"></canvas>
    </div>
    <div class="zoom-controls">
      <button class="icon-button zoom-out" type="button" aria-label="Zoom out">
        <svg class="icon" aria-hidden="true"><use href="#minus" /></svg>
      </button>
      <output aria-label="Zoom level"></output>
      <button class="icon-button zoom-in" type="button" aria-label="Zoom in">
        <svg class="icon" aria-hidden="true"><use href="#plus" /></svg>
      </button>
      <button class="button zoom-close" type="button" autofocus>Close</button>
    </div>
  </dialog>
</template>
