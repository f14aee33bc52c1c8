import { defineTranslations } from '../../i18n/translator';

export const translations = defineTranslations({
  en: {
    title: 'About',
    version: 'Traffic Alert {{version}}',
    disclaimerTitle: 'Disclaimer',
    disclaimer:
      'Information in this app is for reference only, and may be late, incomplete or wrong. Road signs, road markings and traffic officers always take precedence. Never hold your phone while driving.',
    termsTitle: 'Terms of use',
    termsReports:
      'Report only what you have seen. False, abusive or offensive content, other people’s personal details and reports of drink-driving checkpoints are not allowed.',
    termsModeration:
      'Your reports, notes and photos are shown to everyone, without your name. Anyone can flag a report or block its poster. We remove content that breaks these terms and may suspend the account.',
    privacyTitle: 'Privacy',
    privacyLocation:
      'Your exact location stays on your device, unless you send a report. To load incidents and roads, the app tells our server your approximate area, which is neither stored nor logged. The map provider sees which areas you view.',
    privacyAccount:
      'An account holds your email address or Apple identity, display name, reports, votes and notification token. You can delete it in Profile. Ads are not personalized, and the app gives them no location.',
    contactTitle: 'Contact',
    contactDescription: 'Questions, abuse reports and privacy requests',
    creditsTitle: 'Data credits',
    creditsFooter:
      'Government data is used under the Open Government Data License, version 1.0. These agencies do not endorse this app.',
    openStreetMap: '© OpenStreetMap contributors',
    openStreetMapUse: 'Roads and map data, under the ODbL',
    openFreeMap: 'OpenFreeMap, © OpenMapTiles',
    openFreeMapUse: 'Base map',
    policeRadio: 'Police Broadcasting Service',
    policeRadioUse: 'Official incidents',
    freewayBureau: 'Freeway Bureau, MOTC',
    freewayBureauUse: 'Freeway speeds, mileposts and interchanges',
    highwayBureau: 'Highway Bureau, MOTC',
    highwayBureauUse: 'Provincial highway mileposts and interchanges',
    policeAgency: 'National Police Agency, MOI',
    policeAgencyUse: 'Fixed speed cameras',
    interiorMinistry: 'Ministry of the Interior',
    interiorMinistryUse: 'County and township boundaries',
  },
  'zh-TW': {
    title: '關於',
    version: '路況警示 {{version}}',
    disclaimerTitle: '免責聲明',
    disclaimer:
      '本 App 的資訊僅供參考，可能有延遲、遺漏或錯誤。請以現場標誌、標線及交通指揮人員的指示為準。駕駛時請勿手持手機。',
    termsTitle: '使用條款',
    termsReports:
      '請只回報親眼所見的路況。禁止發布不實、辱罵或冒犯性內容、他人的個人資料，以及酒測臨檢地點。',
    termsModeration:
      '你的回報、備註與照片會以不具名方式公開。任何人都能檢舉回報或封鎖回報者。違反條款的內容將被移除，帳號也可能遭到停權。',
    privacyTitle: '隱私權',
    privacyLocation:
      '只有在送出回報時，才會上傳你的精確位置。為了載入路況與道路，App 會將大致區域傳給伺服器，伺服器不儲存也不記錄。地圖供應商會得知你瀏覽的區域。',
    privacyAccount:
      '帳號會保存你的電子郵件或 Apple 帳號識別碼、暱稱、回報、回應紀錄與推播識別碼，你可以在「個人檔案」刪除帳號。App 只顯示非個人化廣告，也不會將位置提供給廣告商。',
    contactTitle: '聯絡我們',
    contactDescription: '意見反映、違規檢舉與個資相關申請',
    creditsTitle: '資料來源',
    creditsFooter: '政府資料依「政府資料開放授權條款第 1 版」使用，不代表各機關為本 App 背書。',
    openStreetMap: '© OpenStreetMap 貢獻者',
    openStreetMapUse: '道路與地圖資料，採 ODbL 授權',
    openFreeMap: 'OpenFreeMap、© OpenMapTiles',
    openFreeMapUse: '底圖',
    policeRadio: '警察廣播電臺',
    policeRadioUse: '官方路況',
    freewayBureau: '交通部高速公路局',
    freewayBureauUse: '國道車速、里程與交流道',
    highwayBureau: '交通部公路局',
    highwayBureauUse: '省道里程與快速公路交流道',
    policeAgency: '內政部警政署',
    policeAgencyUse: '固定式測速照相',
    interiorMinistry: '內政部',
    interiorMinistryUse: '縣市與鄉鎮市區界線',
  },
});
