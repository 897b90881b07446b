const UNREACHABLE = '無法連線到裝置，請使用同一個 Wi-Fi';
const SAME_WIFI = '請將兩台裝置連上同一個 Wi-Fi';

/** What went wrong, and what to do next. */
export const problems = {
  // Connectivity
  noWifi: {title: SAME_WIFI, hint: '連上 Wi-Fi 後就能配對。'},
  serviceUnreachable: {
    title: '無法連上配對服務',
    hint: '請確認 Wi-Fi 可以上網，然後再試一次。',
  },
  serviceDown: {
    title: SAME_WIFI,
    hint: '目前無法連上配對服務，恢復後會自動連線。',
  },
  localNetworkDenied: {
    title: '沒有「區域網路」權限',
    hint: '請在系統設定允許順手傳存取區域網路，才能找到並連上其他裝置。',
  },

  // Pairing
  wrongCodeLength: {
    title: '配對碼有 4 個字元',
    hint: '請輸入對方畫面上完整的配對碼。',
  },
  confusableCharacter: {
    title: '配對碼不會有 O、I、0 或 1',
    hint: '請再看一次對方畫面上的配對碼。',
  },
  ownCode: {
    title: '這是這台裝置自己的配對碼',
    hint: '請輸入另一台裝置上的配對碼。',
  },
  codeNotFound: {
    title: '找不到配對碼',
    hint: '配對碼可能已經更新，請向對方確認。',
  },
  inviteOutdated: {
    title: '你分享的配對碼已經更新',
    hint: '先前的邀請已失效，請重新分享給對方。',
  },
  tooManyAttempts: {title: '嘗試次數太多', hint: '請等幾分鐘後再試。'},
  noAnswer: {title: UNREACHABLE, hint: '請對方開啟順手傳，並停留在 App 內。'},
  unreachable: {
    title: UNREACHABLE,
    hint: '訪客 Wi-Fi 和 VPN 常會阻擋裝置互連，請換個網路或關閉 VPN。',
  },
  deviceGone: {
    title: '這台裝置已不在附近',
    hint: '請對方開啟順手傳，或改用配對碼。',
  },
  updateNeeded: {title: '兩台裝置的版本不同', hint: '請在兩台裝置上更新 App。'},
  peerLeft: {title: '對方已結束配對', hint: '要繼續傳送，請重新配對。'},
  notPaired: {title: '配對已結束', hint: '請返回重新配對，這個檔案會保留。'},
  sessionExpired: {
    title: '配對已超過 12 小時',
    hint: '要繼續傳送，請重新配對。',
  },
  transferRunning: {
    title: '正在傳輸檔案',
    hint: '請等傳輸結束，再和其他裝置配對。',
  },
  cameraDenied: {
    title: '沒有相機權限',
    hint: '請在系統設定允許順手傳使用相機，或直接輸入對方的配對碼。',
  },
  cameraUnavailable: {title: '無法使用相機', hint: '請直接輸入對方的配對碼。'},

  // Choosing what to send
  emptyFile: {title: '無法傳送空的檔案', hint: '請選擇有內容的檔案。'},
  tooLarge: {
    title: '檔案超過 500 MiB',
    hint: '請選擇較小的檔案，或先壓縮、剪短。',
  },
  pickFailed: {
    title: '無法取得這個檔案',
    hint: '如果檔案在雲端，請先下載到這台裝置。',
  },

  // Transfers
  busy: {title: '對方忙碌中', hint: '請等對方結束目前的傳輸或配對。'},
  folderUnwritable: {
    title: '無法寫入接收資料夾',
    hint: '請檢查接收端的資料夾；Android 上是「下載 › Sidepass」，可將它改名後再試。',
  },
  integrity: {
    title: '完整性檢查失敗',
    hint: '收到的內容和原始檔案不同，沒有儲存。請重新傳送。',
  },
  interrupted: {
    title: '傳輸已中斷',
    hint: '請確認兩台裝置已經連線，再重新傳送。',
  },
  leftForeground: {
    title: 'App 已離開前景',
    hint: '請讓兩台裝置都停留在順手傳，再重新傳送。',
  },
  noResponse: {
    title: '對方沒有回應',
    hint: '請確認對方開著順手傳，再重新傳送。',
  },
  unanswered: {title: '未在 60 秒內回應', hint: '請對方重新傳送。'},
  noSpace: {
    title: '儲存空間不足',
    hint: '請確認兩台裝置都有足夠的空間，再重新傳送。',
  },
  protocolError: {
    title: '收到無法處理的資料',
    hint: '請在兩台裝置上更新 App，再重新傳送。',
  },
  readFailed: {title: '無法讀取檔案', hint: '請在傳送的裝置重新選擇檔案。'},
  stalled: {title: '連線逾時', hint: '請靠近 Wi-Fi 基地台，再重新傳送。'},

  // Typed text
  nameEmpty: {title: '名稱不能空白', hint: '請輸入 1 到 32 個字元。'},
  nameTooLong: {title: '名稱最多 32 個字元', hint: '請縮短一些。'},
  textEmpty: {title: '還沒有輸入文字', hint: '請輸入或貼上要傳送的內容。'},
  textTooLong: {
    title: '文字最多 100,000 個字元',
    hint: '請縮短一些，或分成幾次傳送。',
  },

  // Storage
  historyUnreadable: {
    title: '無法載入傳輸記錄',
    hint: '記錄沒有被刪除，請稍後再試。',
  },
  launchFailed: {
    title: '順手傳無法啟動',
    hint: '如果問題持續發生，請回報以下訊息。',
  },
} as const;

export const notices = {
  copied: '已複製到剪貼簿',
  deleteFailed: '無法刪除，請稍後再試',
  fileMissing: '找不到檔案，它可能已被移動或刪除',
  invalidInvite: '這個邀請連結不完整，請改為輸入配對碼',
  keepOpen: '傳輸完成前，請保持 App 開啟',
  offerWithdrawn: '對方的傳送要求已結束',
  openFailed: '無法開啟這個連結',
  saveFailed: '無法儲存變更，請檢查儲存空間',
  shareFailed: '無法儲存或分享，請稍後再試',
  transferRunning: problems.transferRunning.hint,
} as const;
